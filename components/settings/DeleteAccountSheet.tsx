import { useTranslation } from "react-i18next";

import { useAttempt } from "@/hooks/useAttempt";
import { useAppDispatch } from "@/hooks/useStore";
import { errorCode } from "@/services/api";
import { showToast } from "@/services/device/toast";
import { deleteAccount } from "@/store/sign-out";

import { Sheet } from "../sheets/Sheet";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

/** Stays open until the server has answered, so that a failure shows where the question was. */
export function DeleteAccountSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deleting = useAttempt(async () => {
    await dispatch(deleteAccount());
    showToast(t("settings.deleted"));
  });
  const hasSession = errorCode(deleting.error) !== "unauthorized";

  return (
    <Sheet title={t("settings.deleteQuestion")} holdsInput={deleting.isBusy} onClose={onClose}>
      <Card padded>
        <Text>{t("settings.deleteWarning", { email })}</Text>
        <Text variant="detail" tone="muted">
          {t("settings.exportFirst")}
        </Text>
      </Card>
      {deleting.error !== null && (
        <Text role="alert" variant="detail" tone="danger" centered>
          {t(hasSession ? "settings.deleteFailed" : "settings.deleteNeedsSession")}
        </Text>
      )}
      <ButtonRow>
        <Button
          grow
          kind="secondary"
          label={t("common.cancel")}
          disabled={deleting.isBusy}
          onPress={onClose}
        />
        <Button
          grow
          kind="danger"
          label={t("settings.deleteForGood")}
          busy={deleting.isBusy}
          onPress={deleting.run}
        />
      </ButtonRow>
    </Sheet>
  );
}
