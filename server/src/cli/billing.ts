import type { Command } from 'commander';

export function addBillingCommands(_program: Command): void {}
