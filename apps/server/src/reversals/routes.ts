import type { Module } from '../platform/route';

export const reversalsModule: Module = { routes: [] };
