import type { Module } from '../platform/route';

export const messagesModule: Module = { routes: [] };
