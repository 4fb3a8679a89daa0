import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeStep } from "@/components/sign-in/CodeStep";
import { EmailStep } from "@/components/sign-in/EmailStep";
import { Masthead } from "@/components/sign-in/Masthead";
import { ProviderButtons } from "@/components/sign-in/ProviderButtons";
import { Button } from "@/components/ui/Button";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { ScreenScroll } from "@/components/ui/ScreenScroll";
import { useSocialSignIn } from "@/hooks/useSocialSignIn";
import type { AwaitedCode } from "@/store/sign-in";

export default function SignInScreen() {
  const { t } = useTranslation();
  const [address, setAddress] = useState("");
  const [awaited, setAwaited] = useState<AwaitedCode | null>(null);
  const social = useSocialSignIn(setAwaited);

  if (social.isReturning) {
    return (
      <Screen>
        <Loading message={t("signIn.signingIn")} />
      </Screen>
    );
  }
  return (
    <Screen>
      {awaited ? (
        <ScreenScroll key="code">
          <Masthead
            compact
            title={t("signIn.checkMail")}
            message={t(awaited.link ? "signIn.confirmAddress" : "signIn.sentTo", {
              email: awaited.email,
            })}
          />
          <CodeStep awaited={awaited} onLeave={() => setAwaited(null)} />
        </ScreenScroll>
      ) : (
        <ScreenScroll key="address">
          <Masthead title="Gleanleaf" message={t("signIn.tagline")} />
          <EmailStep
            text={address}
            onChangeText={setAddress}
            onSent={(email) => setAwaited({ email })}
          />
          <ProviderButtons {...social} />
          <Button
            kind="quiet"
            label={t("privacy.title")}
            onPress={() => router.navigate("/privacy")}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
