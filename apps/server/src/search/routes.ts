import type { Module } from '../platform/route';

export const searchModule: Module = { routes: [] };
