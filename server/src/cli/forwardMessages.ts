import { systemClock } from '../clock';
import { loadForwarderConfig } from '../forwarder/forwarderConfig';
import { forwardLines } from '../forwarder/forwardLines';
import { createLogger } from '../logger';
import { runCommand } from './runCommand';

runCommand(async () => {
  await forwardLines({
    input: process.stdin,
    config: loadForwarderConfig(process.env),
    clock: systemClock,
    logger: createLogger('info', process.stderr),
  });
});
