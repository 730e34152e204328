import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppFrame } from '@/components/shell/app-frame';
import { Button } from '@/components/ui/button';
import { CenteredMessage } from '@/components/ui/centered-message';
import { ScreenLayout } from '@/components/ui/screen-layout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppFrame>
      <ScreenLayout
        footer={<Button icon="refresh" label={t('common.retry')} onPress={resetErrorBoundary} />}
      >
        <View className="grow justify-center">
          <CenteredMessage
            icon="warning"
            tone="warning"
            title={t('crash.title')}
            body={t('crash.body')}
          />
        </View>
      </ScreenLayout>
    </AppFrame>
  );
}
