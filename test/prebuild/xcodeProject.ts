import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from "@bacons/xcode";
import plist from "plist";

export function readPlist(file: string) {
  return plist.parse(readFileSync(file, "utf8"));
}

function listMemberFileNames(parentDirectory: string, group, target: PBXNativeTarget) {
  const excludedPaths = group.props.exceptions
    .filter(({ props }) => props.target === target)
    .flatMap(({ props }) => props.membershipExceptions);
  return readdirSync(path.join(parentDirectory, group.props.path), {
    recursive: true,
    encoding: "utf8",
  })
    .filter((file) => !excludedPaths.some((excludedPath) => file.startsWith(excludedPath)))
    .map((file) => path.basename(file));
}

/** Opens one target of the Xcode project that prebuild generated in `rootDirectory`. */
export function openTarget(rootDirectory: string, targetName: string) {
  const iosDirectory = path.join(rootDirectory, "ios");
  const projectFile = path.join(iosDirectory, "Ebbsky.xcodeproj/project.pbxproj");
  const { targets, mainGroup } = XcodeProject.open(projectFile).rootObject.props;
  const target = targets.filter(PBXNativeTarget.is).find(({ props }) => props.name === targetName);
  if (!target) throw new Error(`${projectFile} has no target ${targetName}`);

  const settings = target.getDefaultConfiguration().props.buildSettings;
  const targetsGroup = mainGroup
    .getChildGroups()
    .find((group) => group.getDisplayName() === "expo:targets");

  return {
    settings,
    infoPlist: readPlist(path.join(iosDirectory, settings.INFOPLIST_FILE)),
    entitlements: readPlist(path.join(iosDirectory, settings.CODE_SIGN_ENTITLEMENTS)),
    embeddedProducts: target.props.buildPhases
      .filter(PBXCopyFilesBuildPhase.is)
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path))
      .sort(),
    resourceNames: target
      .getResourcesBuildPhase()
      .props.files.map((file) => path.basename(file.props.fileRef.props.path)),
    /** The names of the files that the target receives from directories under targets/. */
    synchronizedFileNames: target.props.fileSystemSynchronizedGroups.flatMap((group) =>
      listMemberFileNames(path.join(iosDirectory, targetsGroup.props.path), group, target),
    ),
  };
}
