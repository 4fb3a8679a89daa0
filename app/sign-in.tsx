import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeStep } from "@/components/sign-in/CodeStep";
import { EmailStep } from "@/components/sign-in/EmailStep";
import { Masthead } from "@/components/sign-in/Masthead";
import { Screen } from "@/components/ui/Screen";
import { ScreenScroll } from "@/components/ui/ScreenScroll";
import type { AwaitedCode } from "@/store/sign-in";

export default function SignInScreen() {
  const { t } = useTranslation();
  const [address, setAddress] = useState("");
  const [awaited, setAwaited] = useState<AwaitedCode | null>(null);

  return (
    <Screen>
      <ScreenScroll>
        <Masthead title="Gleanleaf" message={t("signIn.tagline")} />
        {awaited ? (
          <CodeStep awaited={awaited} onLeave={() => setAwaited(null)} />
        ) : (
          <EmailStep
            text={address}
            onChangeText={setAddress}
            onSent={(email) => setAwaited({ email })}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
