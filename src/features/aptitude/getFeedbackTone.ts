import type {Tone} from '../../shared/theme/palette';

interface KeyFeedback {
  isPractice: boolean;
  isCorrectKey: boolean;
  isPressedKey: boolean;
}

/** Only practice shows whether an answer was right: a mistake must not unsettle the next round. */
export function getFeedbackTone({
  isPractice,
  isCorrectKey,
  isPressedKey,
}: KeyFeedback): Tone | undefined {
  if (isPractice && isCorrectKey) {
    return 'success';
  }
  if (isPressedKey) {
    return isPractice ? 'warning' : 'accent';
  }
  return undefined;
}
