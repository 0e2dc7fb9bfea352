import type { Status } from '@field-team-tracker/core/contract';
import type { Bounds, LatLng } from '@field-team-tracker/core/route';

export interface MapLine {
  /** [lat, lng] pairs. */
  points: [number, number][];
  dashed?: boolean;
}

type MarkerLook =
  | { kind: 'start' | 'end' | 'current' | 'pin' | 'focus' }
  | { kind: 'stop'; number: number }
  | { kind: 'person'; status: Status };

export type MapMarker = MarkerLook & {
  id: string;
  place: LatLng;
  /** Names the marker in its tooltip and to screen readers. For a person, say the status too. */
  label: string;
  /** A word or two that may stand beside the marker, such as a first name. */
  caption?: string;
};

/** What each platform's map has to do. */
export interface EngineProps {
  label: string;
  /** The map moves to show this whenever it is a new object. Until then, a view that the user has chosen stays. */
  frame: Bounds;
  lines: MapLine[];
  markers: MapMarker[];
  /** Inside a scrolling page, which keeps the wheel and one-finger drags for itself. */
  embedded?: boolean;
  onMarkerPress?: (id: string) => void;
  /** The user has taken hold of the map. */
  onTouch: () => void;
  onCentreChange?: (centre: LatLng) => void;
  onFailure: () => void;
}
