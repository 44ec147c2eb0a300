// The part of node:timers that mysql2 uses.
export const { setTimeout, clearTimeout } = globalThis;
