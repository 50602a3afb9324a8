import { beforeEach, expect, test, vi } from "vitest";
import { createAppStore } from "@/services/store/state";
import { deleteWallpaper, saveWallpaper } from "@/services/wallpaper/wallpaperActions";

const FIELDS = { placeId: "newport", placeName: "Newport", sceneId: "coastal", aspect: "screen" };
const VIEWS = { day: "day view", night: "night view" };

let store, services, files, libraryImages;

beforeEach(() => {
  store = createAppStore();
  files = new Map();
  libraryImages = [];
  services = {
    photoLibrary: { addImage: vi.fn(async ({ uri }) => void libraryImages.push(files.get(uri))) },
    imageStorage: {
      captureView: vi.fn(async (view, fileName) => {
        files.set(`cache/${fileName}`, view);
        return { fileName, uri: `cache/${fileName}` };
      }),
      persistImage: vi.fn(async ({ fileName, uri }) => {
        files.set(`documents/${fileName}`, files.get(uri));
        files.delete(uri);
      }),
      deleteImage: vi.fn(async (fileName) => {
        files.delete(`cache/${fileName}`);
        files.delete(`documents/${fileName}`);
      }),
    },
  };
});

function savePair() {
  return saveWallpaper(store, services, FIELDS, VIEWS);
}

function failSecondCall(mock) {
  mock.mockImplementationOnce(mock.getMockImplementation());
  mock.mockRejectedValueOnce(new Error("No space left on device"));
}

test("a save adds the day image and then the night image to the photo library", async () => {
  await savePair();
  expect(libraryImages).toEqual(["day view", "night view"]);
});

test("the record names the app's copies without their directory", async () => {
  await savePair();
  const [{ dayAssetUri, nightAssetUri }] = store.getState().wallpapers;
  expect(Object.fromEntries(files)).toEqual({
    [`documents/${dayAssetUri}`]: "day view",
    [`documents/${nightAssetUri}`]: "night view",
  });
});

test("a failed night capture adds nothing to the photo library", async () => {
  failSecondCall(services.imageStorage.captureView);
  expect(await savePair()).toEqual({ status: "failed" });
  expect(libraryImages).toEqual([]);
});

test("a photo library that takes only the day image is reported as a partial save", async () => {
  failSecondCall(services.photoLibrary.addImage);
  expect(await savePair()).toEqual({ status: "partlySaved" });
});

test.each([
  ["imageStorage", "captureView"],
  ["photoLibrary", "addImage"],
  ["imageStorage", "persistImage"],
])("a failure in %s.%s leaves no file and no record", async (serviceName, methodName) => {
  failSecondCall(services[serviceName][methodName]);
  await savePair();
  expect(files.size).toBe(0);
  expect(store.getState().wallpapers).toEqual([]);
});

test("deleting a pair keeps another pair of the same design", async () => {
  await savePair();
  await savePair();
  const [first, second] = store.getState().wallpapers;
  await deleteWallpaper(store, services, first);
  expect(store.getState().wallpapers).toEqual([second]);
  expect([...files.keys()]).toEqual([
    `documents/${second.dayAssetUri}`,
    `documents/${second.nightAssetUri}`,
  ]);
});

test("a pair whose file cannot be deleted stays listed", async () => {
  await savePair();
  const [wallpaper] = store.getState().wallpapers;
  failSecondCall(services.imageStorage.deleteImage);
  await expect(deleteWallpaper(store, services, wallpaper)).rejects.toThrow();
  expect(store.getState().wallpapers).toEqual([wallpaper]);
});
