// PP-OCRv4 follows each convolution with eight scalar operations, which ONNX Runtime runs as
// separate passes over memory and which take over a third of the time. This module rewrites them
// to an equivalent form when a model is loaded.
import onnxProto from 'onnx-proto';

const {ModelProto, TensorProto, AttributeProto} = onnxProto.onnx;
type Node = onnxProto.onnx.INodeProto & {opType: string; input: string[]; output: string[]};

/** `x * scale + offset`, hard swish, then another scale and offset. */
const AFFINE_OPERATIONS = ['Mul', 'Add'];
const ACTIVATION_OPERATIONS = ['Add', 'Clip', 'Mul', 'Div', ...AFFINE_OPERATIONS];

interface Affine {
  scale: number;
  offset: number;
}

interface Graph {
  /** The values of the floating-point constants, by name. */
  constants: Map<string, {dims: number[]; values: Float32Array}>;
  /** The remaining nodes, in topological order. */
  nodes: Node[];
}

function hasOperations(nodes: Node[], startIndex: number, operations: string[]): boolean {
  return operations.every((operation, index) => nodes[startIndex + index]?.opType === operation);
}

function readAffine({constants}: Graph, [multiplication, addition]: Node[]): Affine {
  const readScalar = (node: Node): number =>
    node.input.flatMap(name => constants.get(name) ?? [])[0]!.values[0]!;
  return {scale: readScalar(multiplication!), offset: readScalar(addition!)};
}

function getParameters(
  {constants}: Graph,
  convolution: Node,
): {dims: number[]; weights: Float32Array; biases?: Float32Array} {
  const {dims, values} = constants.get(convolution.input[1]!)!;
  return {dims, weights: values, biases: constants.get(convolution.input[2] ?? '')?.values};
}

function foldIntoOutput(graph: Graph, convolution: Node, {scale, offset}: Affine): void {
  const {weights, biases} = getParameters(graph, convolution);
  weights.set(weights.map(weight => weight * scale));
  biases!.set(biases!.map(bias => bias * scale + offset));
}

/** Valid only for a 1×1 convolution, because padding would not receive the offset. */
function foldIntoInput(graph: Graph, convolution: Node, {scale, offset}: Affine): void {
  const {weights, biases} = getParameters(graph, convolution);
  const inputCount = weights.length / biases!.length;
  for (let index = 0; index < weights.length; index++) {
    biases![Math.floor(index / inputCount)]! += weights[index]! * offset;
    weights[index]! *= scale;
  }
}

function isPointwiseConvolution(graph: Graph, node: Node): boolean {
  const parameters = node.opType === 'Conv' ? getParameters(graph, node) : null;
  return parameters?.biases !== undefined && parameters.dims.slice(2).every(side => side === 1);
}

/** A depthwise 1×1 convolution applies the affine map without leaving the blocked memory layout. */
function createAffineNode(
  graph: Graph,
  input: string,
  output: string,
  channelCount: number,
  {scale, offset}: Affine,
): Node {
  const [weightName, biasName] = [`${output}.scale`, `${output}.offset`];
  graph.constants.set(weightName, {
    dims: [channelCount, 1, 1, 1],
    values: new Float32Array(channelCount).fill(scale),
  });
  graph.constants.set(biasName, {
    dims: [channelCount],
    values: new Float32Array(channelCount).fill(offset),
  });
  const attribute = [{name: 'group', type: AttributeProto.AttributeType.INT, i: channelCount}];
  return {opType: 'Conv', input: [input, weightName, biasName], output: [output], attribute};
}

/** Replaces the activation at `startIndex`, whose input has `channelCount` channels. */
function fuseActivation(
  graph: Graph,
  startIndex: number,
  input: string,
  channelCount: number,
): void {
  const originalNodes = graph.nodes.slice(startIndex, startIndex + ACTIVATION_OPERATIONS.length);
  const affine = readAffine(graph, originalNodes.slice(-AFFINE_OPERATIONS.length));
  const output = originalNodes.at(-1)!.output[0]!;
  const consumers = graph.nodes.filter(node => node.input.includes(output));
  const isFoldable = consumers.every(node => isPointwiseConvolution(graph, node));
  const [gate, product] = [`${input}.gate`, isFoldable ? output : `${input}.product`];
  const attribute = [{name: 'alpha', type: AttributeProto.AttributeType.FLOAT, f: 1 / 6}];
  const fusedNodes: Node[] = [
    {opType: 'HardSigmoid', input: [input], output: [gate], attribute},
    {opType: 'Mul', input: [input, gate], output: [product]},
  ];
  if (isFoldable) {
    consumers.forEach(node => foldIntoInput(graph, node, affine));
  } else {
    fusedNodes.push(createAffineNode(graph, product, output, channelCount, affine));
  }
  graph.nodes.splice(startIndex, originalNodes.length, ...fusedNodes);
}

function fuseGraph(graph: Graph): void {
  const {nodes} = graph;
  for (let index = 0; index < nodes.length; index++) {
    if (hasOperations(nodes, index, ['Conv', ...AFFINE_OPERATIONS])) {
      const convolution = nodes[index]!;
      const affineNodes = nodes.splice(index + 1, AFFINE_OPERATIONS.length);
      foldIntoOutput(graph, convolution, readAffine(graph, affineNodes));
      convolution.output = affineNodes.at(-1)!.output;
      if (hasOperations(nodes, index + 1, ACTIVATION_OPERATIONS)) {
        fuseActivation(
          graph,
          index + 1,
          convolution.output[0]!,
          getParameters(graph, convolution).dims[0]!,
        );
      }
    }
  }
}

/** Returns a serialised PP-OCRv4 model that computes the same function in less time. */
export function fuseModel(serializedModel: Uint8Array): Uint8Array {
  const model = ModelProto.decode(serializedModel);
  const graph: Graph = {constants: new Map(), nodes: []};
  const otherConstants: Node[] = [];
  for (const node of model.graph!.node as Node[]) {
    const tensor = node.opType === 'Constant' ? node.attribute![0]!.t! : null;
    if (tensor?.dataType === TensorProto.DataType.FLOAT) {
      const values = tensor.rawData?.length
        ? new Float32Array(new Uint8Array(tensor.rawData).buffer)
        : Float32Array.from(tensor.floatData!);
      graph.constants.set(node.output[0]!, {dims: tensor.dims!.map(Number), values});
    } else {
      (tensor ? otherConstants : graph.nodes).push(node);
    }
  }
  fuseGraph(graph);
  model.graph!.node = [...otherConstants, ...graph.nodes];
  model.graph!.initializer = [...graph.constants].map(([name, {dims, values}]) => ({
    name,
    dims,
    dataType: TensorProto.DataType.FLOAT,
    rawData: new Uint8Array(values.buffer),
  }));
  return ModelProto.encode(model).finish();
}
