import { BadFile } from './grid';

type JsonObject = Record<string, unknown>;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function cellText(value: unknown): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER) return value.toExponential();
  return value === null ? '' : JSON.stringify(value);
}

/** An object's fields, with those of an object inside it named like `lottery.odds`. */
function fieldsOf(record: JsonObject): [string, string][] {
  return Object.entries(record).flatMap(([name, value]): [string, string][] =>
    isObject(value)
      ? Object.entries(value).map(([inner, innerValue]) => [`${name}.${inner}`, cellText(innerValue)])
      : [[name, cellText(value)]],
  );
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BadFile(`is not valid JSON (${(error as Error).message})`);
  }
}

/** A list of records, such a list as the only field of an object, or one record. */
export function readJson(text: string): { headings: string[]; records: (string | undefined)[][] } {
  const document = parse(text);
  const [only, ...others] = isObject(document) ? Object.values(document) : [];
  const wrapped = others.length === 0 && Array.isArray(only) && only.every(isObject);
  const list: unknown[] = wrapped ? only : Array.isArray(document) ? document : [document];

  const columns = new Map<string, number>();
  const records = list.map((record, index) => {
    if (!isObject(record)) throw new BadFile(`has something other than an object as record ${index + 1}`);
    const cells: (string | undefined)[] = [];
    for (const [name, cell] of fieldsOf(record)) {
      const column = columns.get(name) ?? columns.size;
      columns.set(name, column);
      cells[column] = cell;
    }
    return cells;
  });
  return { headings: [...columns.keys()], records };
}
