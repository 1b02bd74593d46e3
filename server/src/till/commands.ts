import type { Command } from 'commander';

export const addTillKeyCommands: (program: Command) => void = () => undefined;
