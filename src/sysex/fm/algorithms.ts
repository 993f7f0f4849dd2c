/** Operators are numbered from 1, as on the instrument's panel. */
export interface OperatorConnection {
  source: number;
  target: number;
}

export interface FmAlgorithm {
  /** As displayed: the stored value plus 1. */
  number: number;
  operatorCount: number;
  carriers: number[];
  modulations: OperatorConnection[];
  feedback: OperatorConnection;
}

// Each row is [modulations, feedback], where "a>b" means that operator a modulates operator b.
// Sources: asb2m10/dexed and mmontag/dx7-synth-js, which agree.
const DX7_ROUTINGS = [
  ['2>1 4>3 5>4 6>5', '6>6'],
  ['2>1 4>3 5>4 6>5', '2>2'],
  ['2>1 3>2 5>4 6>5', '6>6'],
  ['2>1 3>2 5>4 6>5', '4>6'],
  ['2>1 4>3 6>5', '6>6'],
  ['2>1 4>3 6>5', '5>6'],
  ['2>1 4>3 5>3 6>5', '6>6'],
  ['2>1 4>3 5>3 6>5', '4>4'],
  ['2>1 4>3 5>3 6>5', '2>2'],
  ['2>1 3>2 5>4 6>4', '3>3'],
  ['2>1 3>2 5>4 6>4', '6>6'],
  ['2>1 4>3 5>3 6>3', '2>2'],
  ['2>1 4>3 5>3 6>3', '6>6'],
  ['2>1 4>3 5>4 6>4', '6>6'],
  ['2>1 4>3 5>4 6>4', '2>2'],
  ['2>1 3>1 4>3 5>1 6>5', '6>6'],
  ['2>1 3>1 4>3 5>1 6>5', '2>2'],
  ['2>1 3>1 4>1 5>4 6>5', '3>3'],
  ['2>1 3>2 6>4 6>5', '6>6'],
  ['3>1 3>2 5>4 6>4', '3>3'],
  ['3>1 3>2 6>4 6>5', '3>3'],
  ['2>1 6>3 6>4 6>5', '6>6'],
  ['3>2 6>4 6>5', '6>6'],
  ['6>3 6>4 6>5', '6>6'],
  ['6>4 6>5', '6>6'],
  ['3>2 5>4 6>4', '6>6'],
  ['3>2 5>4 6>4', '3>3'],
  ['2>1 4>3 5>4', '5>5'],
  ['4>3 6>5', '6>6'],
  ['4>3 5>4', '5>5'],
  ['6>5', '6>6'],
  ['', '6>6'],
];

// Source: the algorithm table of the ymfm chip emulator, whose O1..O4 are the panel's OP4..OP1.
const FOUR_OPERATOR_ROUTINGS = [
  ['2>1 3>2 4>3', '4>4'],
  ['2>1 3>2 4>2', '4>4'],
  ['2>1 3>2 4>1', '4>4'],
  ['2>1 3>1 4>3', '4>4'],
  ['2>1 4>3', '4>4'],
  ['4>1 4>2 4>3', '4>4'],
  ['4>3', '4>4'],
  ['', '4>4'],
];

function parseConnection(text: string): OperatorConnection {
  const [source, target] = text.split('>').map(Number);
  return { source, target };
}

function parseAlgorithms(routings: string[][], operatorCount: number): readonly FmAlgorithm[] {
  const operators = Array.from({ length: operatorCount }, (_, index) => index + 1);
  return routings.map(([modulationText, feedbackText], index) => {
    const modulations = modulationText.split(' ').filter(Boolean).map(parseConnection);
    return {
      number: index + 1,
      operatorCount,
      carriers: operators.filter((operator) => !modulations.some(({ source }) => source === operator)),
      modulations,
      feedback: parseConnection(feedbackText),
    };
  });
}

export const DX7_ALGORITHMS = parseAlgorithms(DX7_ROUTINGS, 6);
export const FOUR_OPERATOR_ALGORITHMS = parseAlgorithms(FOUR_OPERATOR_ROUTINGS, 4);

/** Returns the text alternative of an algorithm's drawing. */
export function describeAlgorithm({ number, carriers, modulations, feedback }: FmAlgorithm): string {
  return [
    `Algorithm ${number}.`,
    carriers.length === 1
      ? `Carrier: operator ${carriers[0]}.`
      : `Carriers: operators ${carriers.join(', ')}.`,
    ...modulations.map(({ source, target }) => `${source} modulates ${target}.`),
    feedback.source === feedback.target
      ? `Feedback on ${feedback.source}.`
      : `Feedback from ${feedback.source} to ${feedback.target}.`,
  ].join(' ');
}
