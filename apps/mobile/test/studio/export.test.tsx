import { templatesFor } from "@coach/graphics";
import { sampleBrand, sampleFacts } from "@coach/graphics/samples";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { toByteArray } from "base64-js";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Image, Linking, PixelRatio, Platform } from "react-native";
import RNSVGSvgViewModule from "react-native-svg/lib/commonjs/fabric/NativeSvgViewModule";
import { captureRef } from "react-native-view-shot";
// Loaded ahead, so that Jest does not compile it while the export keeps time.
import "upng-js";
import { CaptureStage } from "@/components/studio/CaptureStage";
import { shareFile } from "@/services/files";
import { loadEngine } from "@/services/studio/engine";
import { saveGraphic, shareGraphic } from "@/services/studio/publish";
import { toasts } from "@/services/toast";
import { PICTURE, pngOf } from "./pictures";

const mockFiles = new Map();
const mockBitmaps = new Set();

jest.mock("@/services/files", () => ({ shareFile: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("react-native-svg/lib/commonjs/fabric/NativeSvgViewModule", () => ({
  __esModule: true,
  default: { toDataURL: jest.fn() },
}));
jest.mock("expo-media-library", () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
      this.create = () => {};
      this.write = (bytes) => mockFiles.set(this.uri, bytes);
      this.delete = () => mockFiles.delete(this.uri);
    }
  },
}));
// The captures here are small already, so scaling them gives them back.
jest.mock("expo-image-manipulator", () => {
  const bitmap = (methods) => {
    mockBitmaps.add(methods);
    return { ...methods, release: () => mockBitmaps.delete(methods) };
  };
  const scaled = (uri) => bitmap({ saveAsync: async () => ({ base64: uri.split(",")[1] }) });
  const manipulate = (uri) => ({ resize: () => bitmap({ renderAsync: async () => scaled(uri) }) });
  return { SaveFormat: { PNG: "png" }, ImageManipulator: { manipulate } };
});

const BLANKS = {
  clear: pngOf(""),
  black: pngOf('<path d="M0 0h64v64H0Z"/>'),
  "half drawn": pngOf('<path d="M0 0h64v32H0Z" fill="#c00"/>'),
};
const facts = sampleFacts("announcement");
const post = { facts, brand: sampleBrand, template: templatesFor(facts)[0], format: "post" };
const fallBackTo = (base64) => RNSVGSvgViewModule.toDataURL.mockImplementation((_, __, answer) => answer(base64));
let told = [];
toasts.listen((toast) => told.push(toast));

/** Plays the phone's part for each picture, and gives what the coach's tap gave. */
async function publish(action, graphic = post, whileStaged = async () => {}) {
  let [outcome, laidOut] = [];
  void action(await loadEngine(), graphic, "").then((given) => (outcome = given));
  while (outcome === undefined) {
    await act(() => new Promise(requestAnimationFrame));
    const frame = screen.queryByTestId("capture-stage", { includeHiddenElements: true });
    if (!frame || frame === laidOut) continue;
    laidOut = frame;
    fireEvent(frame, "layout");
    await whileStaged(frame);
  }
  return outcome;
}

beforeEach(() => {
  jest.clearAllMocks();
  told = [];
  captureRef.mockResolvedValue(PICTURE);
  render(<CaptureStage />);
});

afterEach(() => jest.useRealTimers());

test.each([
  ["post", 1350, 2],
  ["square", 1080, 3],
  ["story", 1920, 2.625],
])("a %s is captured at 1080 by %i pixels on a screen of scale %d", async (format, height, scale) => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(scale);
  const points = { width: 1080 / scale, height: height / scale };
  await publish(shareGraphic, { ...post, format }, async (frame) => {
    expect(frame).toHaveStyle(points);
    expect(frame).toHaveProp("collapsable", false);
    expect(frame.findByProps({ vbWidth: 1080 }).props).toMatchObject({ bbWidth: "100%", bbHeight: "100%" });
  });

  const size = Platform.OS === "ios" ? points : { width: 1080, height };
  expect(captureRef).toHaveBeenCalledWith(expect.anything(), { ...size, format: "png", result: "base64" });
  expect(shareFile).toHaveBeenCalledWith({
    name: "SV Grünwald 09 Announcement 2027-05-09.png",
    mimeType: "image/png",
    content: toByteArray(PICTURE),
  });
  expect(mockBitmaps.size).toBe(0);
});

test("the capture waits for the crest and the photo", async () => {
  jest.spyOn(Image, "queryCache").mockResolvedValue({});
  const brand = { ...sampleBrand, crest: "file:///crest" };
  await publish(
    shareGraphic,
    { ...post, brand, photo: { href: "file:///photo", width: 4, height: 3 } },
    async (frame) => {
      const pictures = frame.findAll(({ type }) => type === "RNSVGImage");
      expect(pictures.map(({ props }) => props.src.uri)).toEqual(["file:///photo", "file:///crest"]);
      for (const picture of pictures) {
        for (let frames = 0; frames < 4; frames++) await new Promise(requestAnimationFrame);
        expect(captureRef).not.toHaveBeenCalled();
        fireEvent(picture, "load");
      }
    },
  );
  expect(shareFile).toHaveBeenCalled();
});

test("a picture that never loads stops the export, and the coach is told", async () => {
  jest.spyOn(Image, "queryCache").mockResolvedValue({});
  jest.useFakeTimers({ advanceTimers: true });
  const graphic = { ...post, brand: { ...sampleBrand, crest: "file:///crest" } };

  expect(await publish(shareGraphic, graphic, () => act(() => jest.advanceTimersByTimeAsync(5000)))).toBe(false);
  expect(shareFile).not.toHaveBeenCalled();
  expect(told).toEqual([{ text: expect.stringContaining("could not be made"), tone: "danger" }]);
});

test.each([...Object.keys(BLANKS), "refused"])(
  "a capture that is %s gives way to the SVG's own export",
  async (fault) => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(3);
    captureRef.mockImplementation(async () => BLANKS[fault] ?? Promise.reject(new Error("No view found")));
    fallBackTo(PICTURE.replace(/.{64}/g, "$&\n"));

    expect(await publish(shareGraphic)).toBe(true);
    const size = Platform.OS === "ios" ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
    expect(RNSVGSvgViewModule.toDataURL.mock.calls[0][1]).toEqual(size);
    expect(shareFile.mock.calls[0][0].content).toEqual(toByteArray(PICTURE));
  },
);

test("where both ways fail, nothing is shared, the coach is told, and the next try works", async () => {
  captureRef.mockResolvedValueOnce(BLANKS.clear);
  fallBackTo(undefined);

  expect(await publish(shareGraphic)).toBe(false);
  expect(shareFile).not.toHaveBeenCalled();
  expect(told).toEqual([{ text: expect.stringContaining("could not be made"), tone: "danger" }]);
  expect(await publish(shareGraphic)).toBe(true);
});

test("Save asks only to add photos, adds every page of a schedule, and leaves no file behind", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  const added = [];
  Asset.create.mockImplementation(async (uri) => added.push(mockFiles.get(uri)));
  const schedule = { type: "schedule", entries: Array(7).fill(facts.match) };

  expect(await publish(saveGraphic, { ...post, facts: schedule, template: templatesFor(schedule)[0] })).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(added).toEqual([toByteArray(PICTURE), toByteArray(PICTURE)]);
  expect(mockFiles.size).toBe(0);
  expect(told).toEqual([{ text: "All pictures saved to your photos" }]);
});

test("Save explains a refused permission, and leads to the settings", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();

  expect(await publish(saveGraphic)).toBe(false);
  expect(Asset.create).not.toHaveBeenCalled();
  expect(told).toEqual([expect.objectContaining({ text: expect.stringContaining("may not add to your photos") })]);
  told[0].action.onPress();
  expect(openSettings).toHaveBeenCalled();
});
