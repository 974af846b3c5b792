import { AppError } from '../../domain/AppError';
import { runInBackground } from '../backgroundTasks';

/** Like `runInBackground`, for a call that is repeated later anyway: an AppError, such as no reply, is not logged. */
export function attemptInBackground(promise) {
  runInBackground(
    promise.catch((error) => {
      if (!(error instanceof AppError)) throw error;
    }),
  );
}
