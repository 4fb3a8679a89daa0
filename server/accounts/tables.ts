import type { Generated } from "kysely";
import type { MeaningLanguage, StudyLanguage } from "@/domain/languages";

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    native_lang: MeaningLanguage;
    study_lang: StudyLanguage;
    speech_rate: number;
    tutorial_done: boolean;
    created_at: Date;
  };
  sessions: { token_hash: string; user_id: string; expires_at: Date };
}
