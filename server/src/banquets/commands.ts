import type { Command } from 'commander';

export const addBanquetCommands: (program: Command) => void = () => undefined;
