import type { Module } from '../platform/route';

export const erasureModule: Module = { routes: [] };
