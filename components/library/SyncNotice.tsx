import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { closeAccount } from "@/store/account";

import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { ProgressBar } from "../ui/ProgressBar";

/** The two states of sync that take more than a line: a long pull, and an ended session. */
export function SyncNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { state, progress } = useAppSelector(({ activity }) => activity.sync);

  if (state === "signedOut") {
    const signIn = () => dispatch(closeAccount("keep"));
    return (
      <Notice
        message={t("sync.sessionEnded")}
        action={<Button kind="quiet" label={t("sync.signIn")} onPress={signIn} />}
      />
    );
  }
  return progress && <ProgressBar label={t("library.fetching")} {...progress} />;
}
