import type { Module } from '../platform/route';

export const operatorModule: Module = { routes: [] };
