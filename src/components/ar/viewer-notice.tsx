import CameraOff from 'lucide-react-native/icons/camera-off';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PriorityNotice } from '@/components/ar/priority-notice';
import { PinnedNotice } from '@/components/ui/notice';
import { useCompassReadings } from '@/hooks/use-compass-heading';

/** Below this level the compass can be more than 35° off. */
const MIN_COMPASS_ACCURACY = 2;

type ViewerNoticeProps = { hasCameraFailed: boolean; onRetryCamera: () => void };

/** Adds the camera view's own conditions, a failed camera and an uncalibrated compass, to `PriorityNotice`. */
export function ViewerNotice({ hasCameraFailed, onRetryCamera }: ViewerNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [isCalibrated, setIsCalibrated] = useState(true);
  // Some Android phones never report a better level.
  const [isCalibrationDismissed, setIsCalibrationDismissed] = useState(false);

  useCompassReadings(({ accuracy }) => {
    const isAccurate = accuracy >= MIN_COMPASS_ACCURACY;
    if (isAccurate !== isCalibrated) setIsCalibrated(isAccurate);
  });

  function renderSensorNotice(): ReactElement | undefined {
    if (hasCameraFailed) {
      return (
        <PinnedNotice
          icon={CameraOff}
          message={t('ar.notice.cameraFailed')}
          action={{ label: t('common.retry'), onPress: onRetryCamera }}
        />
      );
    }
    if (isCalibrated || isCalibrationDismissed) return undefined;
    return (
      <PinnedNotice
        icon={InfinityIcon}
        message={t('ar.notice.calibration')}
        action={{ label: t('ar.notice.dismiss'), onPress: () => setIsCalibrationDismissed(true) }}
      />
    );
  }

  return <PriorityNotice sensorNotice={renderSensorNotice()} />;
}
