.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.gallery {
  display: flex;
  gap: 8px;
  margin-bottom: 4px;
  overflow-x: auto;
  border-radius: 16px;
  scroll-snap-type: x mandatory;
}

/* Narrower than the gallery, so that the edge of the next photo shows. A single photo grows. */
.gallery a {
  position: relative;
  flex: 1 0 90%;
  scroll-snap-align: center;
}

.gallery a:focus-visible img {
  outline: 3px solid var(--accent);
  outline-offset: -3px;
}

.gallery img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 4 / 3;
  border-radius: 16px;
  background: var(--surface);
  object-fit: cover;
}

.gallery span {
  position: absolute;
  right: 12px;
  bottom: 12px;
  padding: 2px 10px;
  border-radius: 999px;
  background: rgb(0 0 0 / 70%);
  color: #ffffff;
  font-size: 0.8125rem;
}

.cover {
  display: grid;
  place-items: center;
  height: 180px;
  margin-bottom: 4px;
  border-radius: 16px;
  font-size: 64px;
}

.description {
  white-space: pre-line;
}

.badges,
.actions,
.amenities {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.badge {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 6px;
  padding: 5px 12px;
  border-radius: 999px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 700;
}

.bench {
  color: #047857;
  background: #e3f3ed;
}
.table {
  color: #b45309;
  background: #fdf3e3;
}
.viewpoint {
  color: #7c3aed;
  background: #f2ebfd;
}
.fountain {
  color: #0369a1;
  background: #e4f1f8;
}
.toilet {
  color: #be185d;
  background: #fbe9f0;
}
.bin {
  color: #475569;
  background: #eceef1;
}

@media (prefers-color-scheme: dark) {
  .bench {
    color: #4adea4;
    background: #12352a;
  }
  .table {
    color: #f9b556;
    background: #3b2a12;
  }
  .viewpoint {
    color: #c0a5fb;
    background: #2e2449;
  }
  .fountain {
    color: #6cc5f5;
    background: #123042;
  }
  .toilet {
    color: #f792c1;
    background: #421c2e;
  }
  .bin {
    color: #b4c0d0;
    background: #29313c;
  }
}

.actions {
  margin-block: 8px;
}

.actions .button {
  flex: 1 1 auto;
}

.amenities li {
  flex: 1 1 auto;
}

.amenities a {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px;
  border: 1px solid var(--line);
  border-radius: 16px;
  line-height: 1.3;
  text-decoration: none;
}

.amenities .tinted {
  display: flex;
  padding: 8px;
  border-radius: 10px;
}

.amenities strong {
  display: block;
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 800;
}

.facts {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  font-size: 0.9375rem;
}

.facts li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.facts .icon {
  color: var(--accent);
}
