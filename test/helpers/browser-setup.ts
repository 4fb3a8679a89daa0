import { webBuild } from "./web-build";

/** Builds once, before the workers start. */
export default function setUp(): void {
  webBuild();
}
