import type { Command } from 'commander';

export function addBusinessCommands(_program: Command): void {}
