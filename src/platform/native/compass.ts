import CompassHeading from 'react-native-compass-heading';
import type { Compass } from '../compass';
import type { ErrorReporter } from '../errorReporter';

/** The library declares its module as `any`. */
interface CompassModule {
  start(
    minChangeDegrees: number,
    /** `accuracy` is the largest error in degrees, or negative if the sensor is unreliable. */
    listener: (event: { heading: number; accuracy: number }) => void,
  ): Promise<unknown>;
  stop(): Promise<void>;
}

const MIN_CHANGE_DEGREES = 1;
const MAX_CALIBRATED_ERROR_DEGREES = 25;

export function createNativeCompass(errorReporter: ErrorReporter): Compass {
  const compass = CompassHeading as CompassModule;
  return {
    subscribe(listener) {
      compass
        .start(MIN_CHANGE_DEGREES, ({ heading, accuracy }) =>
          listener({
            magneticHeading: heading,
            needsCalibration:
              accuracy < 0 || accuracy > MAX_CALIBRATED_ERROR_DEGREES,
          }),
        )
        .catch(errorReporter.report);
      return () => void compass.stop().catch(errorReporter.report);
    },
  };
}
