import { useRef, useState } from 'react';

import { Text } from '../../../src/ui';
import { Chip } from '../../simulator/panel/chip';
import { parseRecording } from '../../simulator/recording/parse-recording';
import type { Simulator } from '../../simulator/simulator';

export function RecordingPicker({ simulator }: { simulator: Simulator }) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function playFile(file: File): Promise<void> {
    try {
      const text = await file.text();
      if (parseRecording(text).length === 0) throw new Error('The recording has no events');
      setErrorMessage(null);
      simulator.restartWithSource({ type: 'recording', fileName: file.name, text });
    } catch (error) {
      setErrorMessage(`${file.name}: ${error instanceof Error ? error.message : String(error)}`);
    }
  }

  return (
    <>
      <Chip
        role="radio"
        label="Recording…"
        isChecked={simulator.source.type === 'recording'}
        onPress={() => inputRef.current?.click()}
      />
      <input
        ref={inputRef}
        hidden
        type="file"
        onChange={({ currentTarget }) => {
          const file = currentTarget.files?.[0];
          if (file) void playFile(file);
          // Lets the same file be chosen again.
          currentTarget.value = '';
        }}
      />
      {errorMessage !== null && (
        <Text role="alert" variant="caption" color="warning" style={{ width: '100%' }}>
          {errorMessage}
        </Text>
      )}
    </>
  );
}
