import { LIMITS, withCommas, type WorkDay } from '@field-team-tracker/core/contract';
import { RecordingError, parseRecording } from '@field-team-tracker/core/recording';
import { DAY, MINUTE, formatHours, localTime } from '@field-team-tracker/core/time';
import { Command, InvalidArgumentError } from 'commander';
import { readFileSync } from 'node:fs';
import { SetupError } from '../config';
import { CallError } from '../simulator/call';
import { pairPhone } from '../simulator/phone';
import { lengthOf, replay } from '../simulator/replay';
import { stopRequested } from './serve';

interface Flags {
  server: string;
  code: string;
  live?: boolean;
  end?: boolean;
  force?: boolean;
}

/** Takes an address as typed, or the app's link pasted whole. */
function toOrigin(typed: string) {
  const url = URL.parse(typed.includes('://') ? typed : `http://${typed}`);
  if (!url?.protocol.startsWith('http'))
    throw new InvalidArgumentError('Give one like http://127.0.0.1:8080.');
  return url.origin;
}

function readRecording(file: string) {
  try {
    const recording = parseRecording(readFileSync(file, 'utf8'), /\.gpx$/i.test(file) ? 'gpx' : 'csv');
    if (lengthOf(recording) < DAY && recording.length <= LIMITS.pingsPerDay) return recording;
    throw new RecordingError(
      `A work day is shorter than 24 hours and has at most ${withCommas(LIMITS.pingsPerDay)} pings. Split the recording.`,
    );
  } catch (error) {
    throw new SetupError(`Cannot replay ${file}. ${(error as Error).message}`);
  }
}

function explainPairing(error: unknown): never {
  if (!(error instanceof CallError && error.status === 422)) throw error;
  throw new SetupError(`${error.message} The app shows a new code under More → Employees.`);
}

function describe({ employeeName, date, timeZone, startAt, endAt, hours, distanceM }: WorkDay) {
  const clock = (instant: string) => localTime(Date.parse(instant), timeZone);
  const period = endAt ? `${clock(startAt)} to ${clock(endAt)}` : `from ${clock(startAt)}, still open`;
  return `${employeeName}, ${date}, ${period} (${timeZone}): ${hours} h, ${(distanceM / 1000).toFixed(2)} km.`;
}

async function run(file: string, { server, code, live, end, force }: Flags) {
  // The file is read first, so that a bad one does not use the code up.
  const recording = readRecording(file);
  const phone = await pairPhone(server, code).catch(explainPairing);
  if (phone.employee.hasHistory && !live && !force) {
    throw new SetupError(
      `${phone.employee.name} already has work days, and a second track over the same hours would falsify them. ` +
        'Replay as a new employee or, if the hours are free, use a new code with --force.',
    );
  }

  const stop = new AbortController();
  if (live) {
    const length = formatHours(Math.ceil(lengthOf(recording) / MINUTE));
    console.log(`Playing as ${phone.employee.name} for ${length} h. Ctrl+C stops.`);
    void stopRequested().then(() => stop.abort());
  }
  const { workDay, accepted, refused } = await replay(phone, recording, { live, end, signal: stop.signal });

  console.log(`Sent ${withCommas(accepted)} pings. ${describe(workDay)}`);
  console.log(`See it at ${server}/app/day/${workDay.employeeId}?date=${workDay.date}`);
  if (refused[0])
    throw new SetupError(`The server refused ${withCommas(refused.length)} more: ${refused[0].reason}`);
}

export const replayCommand = () =>
  new Command('replay')
    .description("play a GPS recording as an employee's phone, shifted to end now")
    .argument('<file>', 'a .gpx file, or a CSV with the columns t,lat,lng,accuracyM,speedMps')
    .requiredOption('--code <code>', "the employee's pairing code, from More → Employees")
    .option('--server <url>', "the server's address", toOrigin, 'http://127.0.0.1:8080')
    .option('--live', "begin now and play at the recording's own pace")
    .option('--end', 'end the work day at the last ping')
    .option('--force', 'replay as an employee who already has work days')
    .action(run);
