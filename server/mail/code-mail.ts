import { SIGN_IN_CODE } from "@/domain/account";
import type { InterfaceLanguage } from "@/domain/languages";
import type { Mail } from "./mailer";

const { minutes } = SIGN_IN_CODE;

const WORDING: Record<InterfaceLanguage, { subject: string; before: string; after: string }> = {
  en: {
    subject: "Your Gleanleaf code: ",
    before: "Enter this code in Gleanleaf to sign in:",
    after: `It works once, for ${minutes} minutes. If you did not ask for it, ignore this e-mail.`,
  },
  es: {
    subject: "Tu código de Gleanleaf: ",
    before: "Escribe este código en Gleanleaf para iniciar sesión:",
    after: `Sirve una sola vez y caduca en ${minutes} minutos. Si no lo has pedido, ignora este correo.`,
  },
  zh: {
    subject: "你的 Gleanleaf 验证码：",
    before: "请在 Gleanleaf 中输入以下验证码登录：",
    after: `验证码 ${minutes} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。`,
  },
  ja: {
    subject: "Gleanleaf の確認コード：",
    before: "Gleanleaf に次のコードを入力してログインしてください。",
    after: `コードは${minutes}分間、1回のみ有効です。お心当たりがない場合は、このメールを破棄してください。`,
  },
  ko: {
    subject: "Gleanleaf 인증 코드: ",
    before: "Gleanleaf에 아래 코드를 입력해 로그인하세요.",
    after: `코드는 ${minutes}분 동안 한 번만 사용할 수 있습니다. 요청한 적이 없다면 이 메일을 무시하세요.`,
  },
};

export function codeMail(to: string, code: string, language: InterfaceLanguage = "en"): Mail {
  const { subject, before, after } = WORDING[language];
  return { to, subject: subject + code, text: `${before}\n\n${code}\n\n${after}\n` };
}
