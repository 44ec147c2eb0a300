import type { BlockStore } from '../storage/block-store';
import NativeBlockStore from './specs/NativeBlockStore';

/** Null on iOS, which does not register the module. */
export const blockStore: BlockStore | null = NativeBlockStore ?? null;
