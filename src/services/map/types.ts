export type LakeMapProps = object;
