import { Command } from 'commander';

export const operatorCommand = new Command('operator');
