export { parseRecording, type RecordingFormat } from './parse-recording';
export { RecordingError } from './row';
