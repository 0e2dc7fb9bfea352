import { Component, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { InfoStrip } from '@/components';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';
import { canShowMap, MapEngine } from './engine';
import type { EngineProps } from './types';

export interface GuardProps {
  style?: StyleProp<ViewStyle>;
  /** Shown instead of the notice when there is no map. */
  fallback?: ReactNode;
  /** The map was tried and failed; `canShowMap()` tells beforehand when it will not be tried. */
  onUnavailable?: () => void;
  /** Laid over the map. */
  children?: ReactNode;
}

/** A map that fails takes nothing else on the screen with it. */
export function GuardedMap(props: GuardProps & Omit<EngineProps, 'onFailure'>) {
  const { style, fallback, onUnavailable, children, ...engine } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [failed, setFailed] = useState(false);
  const fail = () => {
    setFailed(true);
    onUnavailable?.();
  };
  if (failed || !canShowMap()) {
    return fallback === undefined ? <InfoStrip icon="map-outline" text={t('map.unavailable')} /> : fallback;
  }
  return (
    <View testID="map" style={[styles.frame, style]}>
      <CrashBarrier onCrash={fail}>
        <MapEngine {...engine} onFailure={fail} />
      </CrashBarrier>
      {children}
    </View>
  );
}

class CrashBarrier extends Component<{ onCrash: () => void; children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    this.props.onCrash();
  }

  render() {
    return this.state.crashed ? null : this.props.children;
  }
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mapGround },
}));
