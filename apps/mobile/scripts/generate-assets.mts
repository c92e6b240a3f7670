// Regenerates the committed icons and web fonts: npm run assets --workspace apps/mobile
import { copyFile, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { Resvg } from "@resvg/resvg-js";
import subsetFont from "subset-font";
import appConfig from "../app.json";

const BACKGROUND = appConfig.expo.android.adaptiveIcon.backgroundColor;
// Launchers crop an adaptive or maskable icon to a centred circle, so those keep a wider margin.
const ICONS = [
  { path: "assets/icon.png", size: 1024, viewBox: "92 108 840 840", background: BACKGROUND },
  { path: "assets/icon-foreground.png", size: 1024, viewBox: "-40 -24 1104 1104" },
  { path: "public/icon-192.png", size: 192, viewBox: "62 78 900 900", background: BACKGROUND },
  { path: "public/icon-512.png", size: 512, viewBox: "62 78 900 900", background: BACKGROUND },
];
const FONT_STYLES = ["500Medium", "600SemiBold", "700Bold"];
const LATIN_1 = String.fromCharCode(...Array.from({ length: 256 }, (_, code) => code));
const FONT_CHARACTERS = `${LATIN_1}–—−‘’“”…•▲▼→≈`;

const require = createRequire(import.meta.url);
const logo = await readFile("assets/logo.svg", "utf8");

for (const { path, size, viewBox, background } of ICONS) {
  const svg = logo.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
  const renderer = new Resvg(svg, { background, fitTo: { mode: "width", value: size } });
  await writeFile(path, renderer.render().asPng());
}

for (const style of FONT_STYLES) {
  const font = await readFile(
    require.resolve(`@expo-google-fonts/montserrat/${style}/Montserrat_${style}.ttf`),
  );
  const subset = await subsetFont(font, FONT_CHARACTERS, { targetFormat: "woff2" });
  await writeFile(`public/fonts/montserrat-${Number.parseInt(style)}.woff2`, subset);
}
await copyFile(
  require.resolve("@expo-google-fonts/montserrat/LICENSE_FONT"),
  "public/fonts/LICENSE.txt",
);
