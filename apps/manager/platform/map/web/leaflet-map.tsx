import 'leaflet/dist/leaflet.css';
import './leaflet-map.css';
import { useEffect, useRef, type CSSProperties } from 'react';
import { useServerInfo } from '@/api';
import { useTheme } from '@/theme';
import markerColors from '@/theme/markers.json';
import { centreOf } from '../framing';
import type { EngineProps } from '../types';
import { useLatest } from '../use-latest';
import { createScene, type Scene } from './scene';

export function LeafletMap(props: EngineProps) {
  const { label, frame, lines, markers, onTouch } = props;
  const { colors, fonts, scheme, cardShadow } = useTheme();
  const server = useServerInfo().data;
  const tilesUrl = server?.mapTilesUrl ?? null;
  const container = useRef<HTMLDivElement>(null);
  const scene = useRef<Scene>(null);
  const meridian = centreOf(frame).lng;
  const latest = useLatest(props);

  useEffect(() => {
    if (!container.current) return;
    const created = createScene(container.current, {
      embedded: latest.current.embedded ?? false,
      keepsCentre: latest.current.onCentreChange !== undefined,
      onMarkerPress: (id) => latest.current.onMarkerPress?.(id),
      onMove: (centre) => latest.current.onCentreChange?.(centre),
    });
    scene.current = created;
    return created.remove;
  }, [latest]);
  useEffect(() => scene.current?.show(frame), [frame]);
  useEffect(() => scene.current?.setGround(tilesUrl), [tilesUrl]);
  useEffect(() => scene.current?.setLines(lines, meridian), [lines, meridian]);
  useEffect(() => scene.current?.setMarkers(markers, meridian), [markers, meridian]);

  const style: CSSProperties & Record<`--${string}`, string> = {
    '--ground': colors.mapGround,
    '--grid': colors.mapGrid,
    '--route': colors.primary,
    '--card': colors.card,
    '--brand': colors.brand,
    '--text': colors.text,
    '--meta': colors.textMeta,
    '--hairline': colors.hairline,
    '--ring': markerColors.ring,
    '--shadow': cardShadow,
    '--font': fonts.semibold.fontFamily,
  };
  // Leaflet adds classes to its container, so React must own only the wrapper's attributes.
  return (
    <div
      className={`map map-${scheme}`}
      style={style}
      onPointerDownCapture={(event) =>
        props.embedded && event.pointerType === 'touch' && event.isPrimary ? null : onTouch()
      }
      onWheelCapture={props.embedded ? undefined : onTouch}
      onKeyDownCapture={(event) => event.key !== 'Tab' && onTouch()}
    >
      <div ref={container} role="group" aria-label={label} />
      {tilesUrl && server?.mapTilesCredit ? (
        <small className="map-credit">{server.mapTilesCredit}</small>
      ) : null}
    </div>
  );
}
