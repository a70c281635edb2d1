import { TextInput } from 'react-native';
import { OptionSheet } from '../../../src/components/ui/OptionSheet';
import type { PhotoPicker } from '../../../src/services/photoPicker';
import type { DatePickerProps } from '../../../src/services/pickers';
import type { Services } from '../../../src/services/types';
import type { FakeApi } from './api';
import { createMemoryDevice } from './device';
import { createFileViewer } from './fileViewer';
import { MemoryLocation } from './location';
import { createPrinter } from './printer';
import { createRealtimeServices } from './realtime';

/** Typing a date into the input labelled "Date picker" selects it. */
function DatePicker({ isOpen, onSelect, onClose }: DatePickerProps) {
  function selectDate(date: string) {
    onSelect(date);
    onClose();
  }
  return isOpen ? <TextInput aria-label="Date picker" onChangeText={selectDate} /> : null;
}

export function createMemoryServices(api: FakeApi) {
  const photoPicker: PhotoPicker = {
    pickPhoto: async () => ({ status: 'picked', jpegBytes: new Uint8Array([0xff, 0xd8, 0xff]) }),
    recoverInterruptedPick: async () => ({ status: 'cancelled' }),
  };
  return {
    apiUrl: 'http://localhost',
    httpAdapter: api.adapter,
    ...createMemoryDevice(),
    photoPicker,
    printer: createPrinter(),
    fileViewer: createFileViewer(),
    ...createRealtimeServices(),
    location: new MemoryLocation(),
    setSystemTheme: () => {},
    AreaMap: null,
    DatePicker,
    OptionPicker: OptionSheet,
  } satisfies Services;
}
