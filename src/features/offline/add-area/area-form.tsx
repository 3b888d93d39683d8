import { yupResolver } from '@hookform/resolvers/yup';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { areaNameSchema } from '../../../core/offline/area-name';
import type { AreaSelection } from '../../../core/offline/area-selection';
import { useRuntime } from '../../../providers/app-context';
import { useDiscardPrompt } from '../../../providers/use-discard-prompt';
import {
  Button,
  InlineMessage,
  navigateBack,
  SCREEN_MARGIN,
  useIsLargeText,
  useTextScale,
} from '../../../ui';
import { SizeSummary } from '../size-summary';
import { NameField, ZoomField, type ZoomRange } from './area-fields';
import type { DownloadNotice } from './download-notice';
import { useDownloadPreview } from './use-download-preview';
import { useSuggestedName } from './use-suggested-name';

const DEFAULT_ZOOM_RANGE: ZoomRange = [8, 13];
const NOTICE_LINE_HEIGHT = 18;

/** Has the height of a long notice, so that a shorter one does not move the slider during a drag. */
function NoticeRow(notice: DownloadNotice) {
  const lineCount = useIsLargeText() ? 3 : 2;
  const minHeight = lineCount * NOTICE_LINE_HEIGHT * useTextScale();
  return (
    <View style={[styles.notice, { minHeight }]}>
      <InlineMessage {...notice} />
    </View>
  );
}

interface AreaFormProps {
  selection: AreaSelection;
  /** Puts the size beside the button, to leave a short screen to the map. */
  isCompact: boolean;
}

export function AreaForm({ selection, isCompact }: AreaFormProps) {
  const { addArea } = useRuntime().offlineAreas;
  const [zoomRange, setZoomRange] = useState(DEFAULT_ZOOM_RANGE);
  const extent = { bbox: selection.bbox, minZoom: zoomRange[0], maxZoom: zoomRange[1] };
  const { notice, ...sizes } = useDownloadPreview(extent, selection.isTooLarge);
  const suggestedName = useSuggestedName(selection.bbox);
  const { control, formState, handleSubmit, resetField, setError } = useForm({
    defaultValues: { name: suggestedName },
    resolver: yupResolver(areaNameSchema),
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const saveError = errors.root?.message;
  useDiscardPrompt(isDirty && !isSubmitSuccessful, 'This area will not be downloaded.');

  useEffect(() => {
    if (!isDirty) resetField('name', { defaultValue: suggestedName });
  }, [isDirty, resetField, suggestedName]);

  // With large text the notice can be out of view, and it explains a disabled or failed Download.
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const hasProblem = notice.kind !== 'info' || saveError !== undefined;
    if (hasProblem) scrollViewRef.current?.scrollToEnd({ animated: false });
  }, [notice.kind, saveError]);

  // Leaves only after the render that lifts the discard prompt.
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);

  const submitForm = handleSubmit(({ name }) =>
    addArea({ ...extent, name }).catch(() =>
      setError('root', { message: 'Could not save this area. Try again.' }),
    ),
  );

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
        style={styles.scrollView}
      >
        <NameField control={control} />
        <ZoomField range={zoomRange} onChange={setZoomRange} />
        {/* The panel has room for one message, and the name's error takes precedence. */}
        {errors.name === undefined && (
          <NoticeRow {...(saveError ? { kind: 'error', message: saveError } : notice)} />
        )}
      </ScrollView>
      <View style={[styles.footer, isCompact && styles.compactFooter]}>
        <SizeSummary prefix="About " {...sizes} style={isCompact && styles.compactSummary} />
        <Button
          icon={Download}
          label="Download"
          isDisabled={notice.kind === 'error'}
          isBusy={isSubmitting || isSubmitSuccessful}
          onPress={() => void submitForm()}
          style={isCompact && styles.compactButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  fields: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  notice: { justifyContent: 'center' },
  footer: { gap: 12, paddingTop: 16, paddingHorizontal: SCREEN_MARGIN },
  compactFooter: { flexDirection: 'row', alignItems: 'center', paddingTop: 8 },
  compactSummary: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch', flex: 1 },
  compactButton: { paddingHorizontal: 16 },
});
