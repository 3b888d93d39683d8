import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rect } from '../../../core/geo/screen-geometry';
import { BaseMap } from '../../../map/base-map';
import { OwnshipLayer } from '../../../map/ownship-marker';
import { useRuntime } from '../../../providers/app-context';
import { useTraffic } from '../../../providers/use-runtime-state';
import { BackHeader, FloatingCard, IconButton, RADIUS, SCREEN_MARGIN } from '../../../ui';
import { AreaForm } from './area-form';
import { DownloadedAreasLayer } from './downloaded-areas-layer';
import { SelectionFrame } from './selection-frame';
import { useAddAreaLayout, type AddAreaLayout } from './use-add-area-layout';
import {
  createInitialSelection,
  getDefaultBounds,
  useAreaSelection,
  type SelectionControl,
} from './use-area-selection';

const PANEL_MARGIN = 12;

function LocationButton({ selectBounds }: Pick<SelectionControl, 'selectBounds'>) {
  const position = useTraffic((snapshot) => snapshot.ownship?.position);
  if (!position) return null;
  return (
    <IconButton
      icon={Navigation}
      accessibilityLabel="Select the area around me"
      onPress={() => selectBounds(getDefaultBounds(position))}
    />
  );
}

interface PanelProps {
  layout: AddAreaLayout;
  header: ReactNode;
  children: ReactNode;
}

/** The keyboard moves only the panel. Both layouts share one tree, so a rotation keeps the form. */
function Panel({ layout: { sidePanelWidth, maxPanelHeight }, header, children }: PanelProps) {
  const insets = useSafeAreaInsets();
  const isAtBottom = sidePanelWidth === null;
  const marginLeft = Math.max(insets.left, PANEL_MARGIN);
  const bottomSpace = Math.max(insets.bottom, PANEL_MARGIN);
  const panelStyle = isAtBottom
    ? [styles.bottomPanel, { maxHeight: maxPanelHeight, paddingBottom: bottomSpace }]
    : [
        styles.sidePanel,
        { width: sidePanelWidth - marginLeft, marginLeft, marginBottom: bottomSpace },
      ];
  const headerRow = <View style={styles.header}>{header}</View>;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top }]}>
      {isAtBottom && headerRow}
      <FloatingCard style={[styles.panel, panelStyle]}>
        {!isAtBottom && headerRow}
        {children}
      </FloatingCard>
    </KeyboardAvoidingView>
  );
}

function AreaEditor({ initialFrame, layout }: { initialFrame: Rect; layout: AddAreaLayout }) {
  const control = useAreaSelection(initialFrame, layout.freeArea);
  const locationButton = <LocationButton selectBounds={control.selectBounds} />;
  return (
    <>
      <SelectionFrame control={control} />
      <Panel layout={layout} header={<BackHeader title="Add area" trailing={locationButton} />}>
        <AreaForm selection={control.selection} isCompact={layout.isCompact} />
      </Panel>
    </>
  );
}

export function AddAreaScreen() {
  const { snapshot } = useRuntime().traffic;
  const layout = useAddAreaLayout();
  const [initialSelection] = useState(() =>
    createInitialSelection(snapshot.getState().alertCenter, layout.freeArea),
  );
  return (
    <BaseMap
      // Topo and Radar show nothing of a region that is not downloaded yet.
      mapStyle="standard"
      initialCamera={initialSelection.camera}
      attributionInset={layout.bottomInset}
      onPress={() => Keyboard.dismiss()}
      overlay={<AreaEditor initialFrame={initialSelection.frame} layout={layout} />}
    >
      <DownloadedAreasLayer />
      <OwnshipLayer />
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  header: { paddingHorizontal: SCREEN_MARGIN },
  panel: { flexShrink: 1, borderRadius: RADIUS.sheet },
  bottomPanel: {
    marginTop: 'auto',
    marginHorizontal: -1,
    paddingTop: SCREEN_MARGIN,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  sidePanel: { marginTop: PANEL_MARGIN, paddingBottom: SCREEN_MARGIN },
});
