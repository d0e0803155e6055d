import type { Module } from '../platform/route';

export const importsModule: Module = { routes: [] };
