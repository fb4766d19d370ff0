export const MESH_TABLES = '';
