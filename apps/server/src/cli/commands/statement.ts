import type { Command } from 'commander';

export function addStatementCommand(_program: Command): void {}
