import type { ImportCounts } from './importContracts';

export function addCounts(left: ImportCounts, right: ImportCounts): ImportCounts {
  return {
    new: left.new + right.new,
    changed: left.changed + right.changed,
    unchanged: left.unchanged + right.unchanged,
    refused: left.refused + right.refused,
  };
}
