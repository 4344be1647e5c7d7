/* Frames the app at a phone's size in a wide window. */
@media (min-width: 600px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #d7e6df;
  }

  body > #root {
    flex: none;
    width: 390px;
    max-height: 844px;
    overflow: hidden;
    border-radius: 28px;
    box-shadow: 0 12px 48px rgb(17 24 39 / 25%);
  }
}

/* Dragging an image with a mouse would start a drag and drop, not a swipe. */
img {
  -webkit-user-drag: none;
}

/* Like Google's logo on a phone, the attribution ignores the text size. */
#root .leaflet-control-attribution {
  font-size: 11px;
}
