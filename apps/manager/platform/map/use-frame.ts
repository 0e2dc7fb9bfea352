import type { LatLng } from '@field-team-tracker/core/route';
import { useState } from 'react';
import { frameAround, holdsAll } from './framing';

/** Decides what the map shows: the focus, or else everything, until the user takes hold of it. */
export function useFrame(places: LatLng[], focus: LatLng | null, fitKey: string) {
  const subject = `${fitKey} ${places.length > 0} ${focus?.lat} ${focus?.lng}`;
  const framed = (shown: LatLng[]) => ({ subject, frame: frameAround(shown), held: false });
  const [view, setView] = useState(() => framed(focus ? [focus] : places));

  if (view.subject !== subject) setView(framed(focus ? [focus] : places));
  else if (!focus && !view.held && !holdsAll(view.frame, places)) setView(framed(places));

  return {
    frame: view.frame,
    showsAll: !view.held && !focus,
    hold: () => setView((current) => (current.held ? current : { ...current, held: true })),
    showAll: () => setView(framed(places)),
  };
}
