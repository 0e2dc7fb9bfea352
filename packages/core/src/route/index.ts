export { analyseRoute, type RouteAnalysis } from './analyse';
export { boundsOf, simplifyPath, type Bounds } from './drawing';
export { addPing, readRoute, startRoute, type RouteFold, type RouteReading } from './fold';
export {
  METRES_PER_DEGREE,
  UNITS_PER_DEGREE,
  distanceBetween,
  parallelScale,
  wrapLongitude,
  type LatLng,
  type Ping,
  type TimedPoint,
} from './geo';
export type { Stay } from './stays';
export { MOVEMENT, SPEED, WORST_ACCURACY_M } from './thresholds';
export { restsAndGaps, type RestOrGap, type StretchRecord } from './timeline';
