import type { Module } from '../platform/route';

export const sheetsModule: Module = { routes: [] };
