<figure>
    <img
        src="/images/milk-first.png"
        width="1200"
        height="800"
        alt="A steaming red cup and a milk jug on a table by a window"
    />
    <figcaption>The apparatus. The biscuit is a control.</figcaption>
</figure>
<p>
    You have just poured a mug of tea when the doorbell rings. It is the neighbour, about the hedge,
    and you know from experience that this will take ten minutes. The milk is in the fridge. You
    would like your tea as hot as possible when you get back. Do you add the milk before you go, or
    after?
</p>
<p>
    Nearly everybody says after. Milk is cold, the reasoning goes, so keep it away for as long as
    you can. My father held this view for fifty years and defended it with some heat, which is more
    than can be said for his tea.
</p>
<h2>Hot things hurry</h2>
<p>
    The rule that settles it is simple: a thing loses heat in proportion to how much hotter it is
    than the room. A scalding mug sheds warmth extravagantly. A lukewarm one has little left to lose
    and loses it slowly. Written down, the temperature after <math><mi>t</mi></math> minutes is
</p>
<math display="block"
    ><mi>T</mi><mo>=</mo><mi>R</mi><mo>+</mo><mo stretchy="false">(</mo
    ><msub><mi>T</mi><mn>0</mn></msub
    ><mo>−</mo><mi>R</mi><mo stretchy="false">)</mo
    ><msup
        ><mi>e</mi><mrow><mo>−</mo><mi>k</mi><mi>t</mi></mrow></msup
    ></math
>
<p>
    where <math><mi>R</mi></math> is the temperature of the room,
    <math
        ><msub><mi>T</mi><mn>0</mn></msub></math
    >
    is where you started, and <math><mi>k</mi></math> is a number that sums up your mug. For mine, a
    thick one with a lighthouse on it, it is about 0.04.
</p>
<p>
    Adding the milk at once brings the temperature down before the waiting starts, so the tea spends
    those ten minutes leaking heat at a gentler rate. Leave it black and it squanders its warmth on
    the kitchen, and then has to take the cold milk anyway.
</p>
<h2>Two mugs</h2>
<p>
    Take tea at 90 degrees, a room at 20, and milk at 5, in the generous proportion of one part to
    four. Here is what the rule predicts, for callers of various lengths.
</p>
<table>
    <caption>
        Temperature of the tea in degrees Celsius
    </caption>
    <thead>
        <tr>
            <th rowspan="2">Minutes away</th>
            <th rowspan="2">Milk now</th>
            <th colspan="2">Milk later</th>
        </tr>
        <tr>
            <th>Before</th>
            <th>After</th>
        </tr>
    </thead>
    <tbody>
        <tr>
            <td>0</td>
            <td>73.0</td>
            <td>90.0</td>
            <td>73.0</td>
        </tr>
        <tr>
            <td>5</td>
            <td>63.4</td>
            <td>77.3</td>
            <td>62.8</td>
        </tr>
        <tr>
            <td>10</td>
            <td>55.5</td>
            <td>66.9</td>
            <td>54.5</td>
        </tr>
        <tr>
            <td>20</td>
            <td>43.8</td>
            <td>51.5</td>
            <td>42.2</td>
        </tr>
        <tr>
            <td>60</td>
            <td colspan="3">Make a fresh pot</td>
        </tr>
    </tbody>
</table>
<p>
    Milk now wins, by a degree. When I tried it on the kitchen table, with two matching mugs and a
    jam thermometer, it won by nearer three. It is always interesting when the world agrees with you
    more than it should, because it means that you have left something out.
</p>
<h2>What the equation missed</h2>
<p>In this case I had left out three things, all on the same side.</p>
<ol>
    <li>
        <strong>Steam.</strong> Evaporation carries off a great deal of heat, and it climbs steeply
        with temperature. Very hot tea is punished more than the simple rule allows.
    </li>
    <li>
        <strong>Bulk.</strong> With the milk in, there is more liquid behind the same small circle
        of surface, so it cools more slowly.
    </li>
    <li>
        <strong>The spoon.</strong> I stirred the second mug with a cold one, just before measuring.
        This is known in the literature as experimental error.
    </li>
</ol>
<p>
    There is one way for my father to be right. If the milk is already out in a jug, it warms
    towards room temperature while you are gone, and on paper the contest becomes very nearly a
    draw. I rang to tell him so. He said that he had always used a jug, which is not true.
</p>
<h2>The better answer</h2>
<p>
    Having spent an afternoon on this, I ran one last trial, in which I ignored the milk altogether
    and put a saucer on top of the mug. It beat both of the others by six degrees.
</p>
<p>
    This happens a good deal in science. Two schools form around a question, and the question is so
    enjoyable that it is years before anybody asks whether it is the one that matters. So put the
    milk in now, by all means. Then put a lid on it, and go and be reasonable about the hedge.
</p>
