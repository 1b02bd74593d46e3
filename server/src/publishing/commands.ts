import type { Command } from 'commander';

export const addPublishingCommands: (program: Command) => void = () => undefined;
