export type LoadState = 'loading' | 'offline' | 'error' | 'ready';
