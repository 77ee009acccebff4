import type {JSX} from 'react';
import {buildWidgetTree} from 'react-native-android-widget/src/api/build-widget-tree';
import {z} from 'zod';

/** Converts Android's #AARRGGBB to the #RRGGBBAA of CSS. */
const colorSchema = z
  .string()
  .transform(color => color.replace(/^#(\w{2})(\w{6})$/, '#$2$1'));

const lengthSchema = z.union([
  z.number(),
  z.enum(['match_parent', 'wrap_content']),
]);

const pixelsSchema = z.number().transform(dp => `${dp}px`);

/** Outputs a CSS shorthand, such as "4px 8px 4px 8px". */
function createEdgesSchema(edge: z.ZodType<string>): z.ZodType<string> {
  return z
    .object({top: edge, right: edge, bottom: edge, left: edge})
    .transform(edges => Object.values(edges).join(' '));
}

const cornersSchema = z
  .object({
    topLeft: pixelsSchema,
    topRight: pixelsSchema,
    bottomRight: pixelsSchema,
    bottomLeft: pixelsSchema,
  })
  .transform(corners => Object.values(corners).join(' '));

/** The props that the library sends to its Android views, as far as the preview draws them. */
const propsSchema = z
  .object({
    width: lengthSchema,
    height: lengthSchema,
    weight: z.number(),
    margin: createEdgesSchema(pixelsSchema),
    padding: createEdgesSchema(pixelsSchema),
    borderWidth: createEdgesSchema(pixelsSchema),
    borderColor: createEdgesSchema(colorSchema),
    borderRadius: cornersSchema,
    backgroundColor: colorSchema,
    backgroundGradient: z.object({
      from: colorSchema,
      to: colorSchema,
      orientation: z.string(),
    }),
    accessibilityLabel: z.string(),
    clickActionData: z.object({uri: z.string().optional()}),
    orientation: z.enum(['HORIZONTAL', 'VERTICAL']),
    gravity: z.number(),
    separator: z.object({size: z.number()}),
    text: z.string(),
    color: colorSchema,
    fontFamily: z.string(),
    fontSize: z.number(),
    textAlign: z.enum(['left', 'center', 'right']),
    maxLines: z.number(),
    svgString: z.string(),
  })
  .partial();

export type WidgetProps = z.infer<typeof propsSchema>;

export interface WidgetNode {
  /** The first two are the library's FlexWidget and OverlapWidget. */
  type: 'LinearLayoutWidget' | 'FrameLayoutWidget' | 'TextWidget' | 'SvgWidget';
  props: WidgetProps;
  children: WidgetNode[];
}

const nodeSchema: z.ZodType<WidgetNode> = z.object({
  type: z.enum([
    'LinearLayoutWidget',
    'FrameLayoutWidget',
    'TextWidget',
    'SvgWidget',
  ]),
  props: propsSchema,
  children: z.lazy(() => z.array(nodeSchema)),
});

/** Returns the tree that the library would send to Android for `widget`. */
export function createWidgetTree(widget: JSX.Element): WidgetNode {
  return nodeSchema.parse(buildWidgetTree(widget));
}
