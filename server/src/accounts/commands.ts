import type { Command } from 'commander';

export const addMemberCommands: (program: Command) => void = () => undefined;
