export const MESH_MIGRATION = '';
