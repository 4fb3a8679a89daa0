import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useSyncLine } from "@/hooks/useSyncLine";
import { useTask } from "@/hooks/useTask";
import type { UnsentWork } from "@/services/account/leave";
import { signOut } from "@/store/sign-out";

import { openSheet } from "../sheets/open-sheet";
import { confirm } from "../sheets/confirm";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { DeleteAccountSheet } from "./DeleteAccountSheet";

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => state.session.user?.email ?? "");
  const syncLine = useSyncLine();

  function askToLeave({ changes, scans }: UnsentWork) {
    const lines = [
      changes > 0 && t("settings.unsentChanges", { count: changes }),
      scans > 0 && t("settings.waitingScans", { count: scans }),
      t("settings.keptHere", { email }),
    ];
    return confirm({
      title: t("settings.signOutQuestion"),
      message: lines.filter(Boolean).join("\n"),
      action: t("settings.signOut"),
    });
  }
  const [leave, isLeaving] = useTask(() => dispatch(signOut(askToLeave)));

  return (
    <Section title={t("settings.account")}>
      <RowGroup>
        <Row title={email} detail={syncLine} />
        <Row
          tone="accent"
          title={t(isLeaving ? "settings.signingOut" : "settings.signOut")}
          aria-busy={isLeaving}
          onPress={leave}
        />
        <Row
          tone="danger"
          title={t("settings.deleteAccount")}
          disabled={isLeaving}
          onPress={() => openSheet((close) => <DeleteAccountSheet email={email} onClose={close} />)}
        />
      </RowGroup>
    </Section>
  );
}
