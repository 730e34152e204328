import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/app';

import { ControlPanel } from './panel/control-panel';
import { PreviewLayout } from './panel/preview-layout';
import { loadPersistentDevice } from './persistent-device';
import { createStandInServices } from './stand-ins/create-stand-in-services';
import type { SimulatedDevice } from './stand-ins/device-state';

type Props = { device: SimulatedDevice };

function SimulatedApp({ device }: Props): ReactElement {
  const [services] = useState(() => createStandInServices(device));
  return <App services={services} />;
}

function DevicePreview({ device }: Props): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);
  const fontScale = useStore(device, (state) => state.fontScale);

  useEffect(() => {
    // The app's type is in rem and its spacing in px, so this enlarges text as a phone does.
    if (Platform.OS === 'web') document.documentElement.style.fontSize = `${fontScale * 100}%`;
  }, [fontScale]);

  return (
    <PreviewLayout
      device={device}
      panel={<ControlPanel device={device} onRestart={() => setLaunchCount(launchCount + 1)} />}
    >
      <SimulatedApp key={launchCount} device={device} />
    </PreviewLayout>
  );
}

export function DevRoot(): ReactElement | null {
  const [device, setDevice] = useState<SimulatedDevice | null>(null);

  useEffect(() => {
    void loadPersistentDevice().then((loadedDevice) => {
      // Browser tests and the console read and change the phone through this global.
      Object.assign(globalThis, { simulatedDevice: loadedDevice });
      setDevice(loadedDevice);
    });
  }, []);

  return device && <DevicePreview device={device} />;
}
