import type { HoursInterval, TrainingDoc, TransferRule } from '@receptionist/contract';
import type { Json, Owned } from './columns';

export interface SettingsTables {
  hoursIntervals: Owned & HoursInterval;
  /** The one code that a business has waiting. */
  mobileCodes: Owned & {
    digest: string;
    sentTo: string;
    expiresAt: number;
    wrongAttempts: number;
  };
  transferRules: Owned &
    Omit<TransferRule, 'businessId' | 'keywords'> & { keywords: Json<string[]> };
  trainingDocs: Owned &
    Omit<TrainingDoc, 'businessId' | 'uploadedAt'> & {
      storageKey: string;
      /** The file that holds the extracted text, once the document is ready. */
      textKey: string | null;
      uploadedAt: number;
    };
}
