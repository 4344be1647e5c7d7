/** Keys of PostgreSQL advisory locks, listed together so that they stay distinct. */
export const ADVISORY_LOCKS = { migration: 1, spotWrite: 2, import: 3 } as const;
