import type { Block, BlockList, Spot } from '@gingham/contract';

import { useBlocksStore } from '@/stores/blocks.store';

import { fetchJson, httpClient } from './http-client';

function listBlocksExcept(userId: string): Block[] {
  return useBlocksStore.getState().blocks.filter((block) => block.userId !== userId);
}

export async function refreshBlocks(signal: AbortSignal): Promise<Block[]> {
  const { items } = await fetchJson<BlockList>('/me/blocks', { signal });
  useBlocksStore.setState({ blocks: items });
  return items;
}

export async function blockAuthor({ ownerId, authorName }: Spot): Promise<void> {
  await httpClient.put(`/me/blocks/${ownerId}`);
  const block = { userId: ownerId, displayName: authorName, createdAt: new Date().toISOString() };
  useBlocksStore.setState({ blocks: [block, ...listBlocksExcept(ownerId)] });
}

export async function unblockAuthor(userId: string): Promise<void> {
  await httpClient.delete(`/me/blocks/${userId}`);
  useBlocksStore.setState({ blocks: listBlocksExcept(userId) });
}
